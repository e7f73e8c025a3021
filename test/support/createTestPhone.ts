import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { openTestDatabase } from './testDatabase';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Sat 12 Oct 2024, 14:05 in the local time zone. */
export const START_TIME = new Date(2024, 9, 12, 14, 5).getTime();

/** `getTimerMs` returns the time that has passed on the fake timers, if the test uses them. */
function createTestClock(getTimerMs) {
  let wallClockOffset = START_TIME - getTimerMs();
  let uptimeOffset = 30 * DAY - getTimerMs();
  let bootCount = 1;
  let hasBootCount = false;
  return {
    getWallClockMs: () => wallClockOffset + getTimerMs(),
    getUptimeMs: () => uptimeOffset + getTimerMs(),
    getBootCount: () => (hasBootCount ? bootCount : null),
    /** Makes `getBootCount` count the calls of `rebootDevice`, as Android does. */
    enableBootCount() {
      hasBootCount = true;
    },
    /** Advances both clocks and fires no timer, as while the app is suspended or closed. */
    advanceTime(durationMs) {
      wallClockOffset += durationMs;
      uptimeOffset += durationMs;
    },
    shiftWallClock(deltaMs) {
      wallClockOffset += deltaMs;
    },
    /** Advances the wall clock by `downtimeMs` and restarts the uptime at 0. */
    rebootDevice(downtimeMs) {
      wallClockOffset += downtimeMs;
      uptimeOffset = -getTimerMs();
      bootCount += 1;
    },
  };
}

/** Drive it with `changeText`. It names the host component, as Node tests cannot load react-native. */
function TestDateTimePicker({ value, onChange }) {
  return createElement('TextInput', {
    accessibilityLabel: 'Date and time',
    testID: 'datePicker.input',
    value,
    onChangeText: onChange,
  });
}

/** Returns services for a test. The database and the clock outlive a relaunch of the app. */
export function createTestPhone(getTimerMs = () => 0) {
  const database = openTestDatabase();
  const backListeners = new Set();
  return {
    database,
    openDatabase: jest.fn(() => database),
    createId: randomUUID,
    logError: jest.fn(),
    clock: createTestClock(getTimerMs),
    locale: { is24HourClock: jest.fn(() => true), getDecimalSeparator: jest.fn(() => '.') },
    dateTimePicker: { kind: 'inline', Component: TestDateTimePicker },
    haptics: { playPattern: jest.fn() },
    keepAwake: { setEnabled: jest.fn() },
    backHandler: {
      addListener(listener) {
        backListeners.add(listener);
        return () => backListeners.delete(listener);
      },
      /** Returns false if the app would exit. */
      emitBack: () => [...backListeners].reverse().some((listener) => listener()),
    },
    systemBars: {
      setStatusBarScheme: jest.fn(),
      setNavigationBarScheme: jest.fn(),
      setAppearance: jest.fn(),
    },
    shareService: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareView: jest.fn(async () => {}),
    },
    fileService: { saveFile: jest.fn(async () => true), pickFile: jest.fn(async () => null) },
  };
}

/** Makes SQLite itself refuse every write. */
export function setReadOnly(phone, isReadOnly) {
  phone.database.executeSql(`PRAGMA query_only = ${isReadOnly ? 'ON' : 'OFF'}`);
}

export function createPickedFile(text) {
  return {
    sizeBytes: Buffer.byteLength(text),
    readText: jest.fn(async () => text),
    readPrefix: jest.fn(async (byteCount) => Buffer.from(text).toString('utf8', 0, byteCount)),
  };
}
