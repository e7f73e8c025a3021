#!/bin/sh
# Checks the formatting of the Kotlin and Objective-C++ sources. Needs ktlint and clang-format on
# PATH. Neither tool type-checks.
set -eu
cd "$(dirname "$0")/.."

ktlint --relative --editorconfig=android/.editorconfig 'android/app/src/**/*.kt' 'e2e/android/**/*.kt'
clang-format --dry-run --Werror ios/TeamStats/*.h ios/TeamStats/*.mm
