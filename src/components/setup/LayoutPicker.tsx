import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ButtonLayout, GameSetup } from '../../domain/game/game';
import { listButtonLayouts } from '../../domain/setup/setupOptions';
import { ControlGroup } from '../../ui/controls/ControlGroup';
import { Pressable } from '../../ui/controls/Pressable';
import { useContentLayout } from '../../ui/layout/layout';
import { FittedText } from '../../ui/text/FittedText';
import { useFontScale } from '../../ui/theme/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { LayoutDiagram } from './LayoutDiagram';

const LAYOUT_TEXTS: Record<ButtonLayout, { label: string; description: string }> = {
  oneTeam: { label: 'One team', description: 'The biggest buttons. You switch between the teams.' },
  bothTeams: { label: 'Both teams', description: 'A column for each team, so you never switch.' },
  shotsOnly: { label: 'Shots only', description: 'A column for each team, without the passes.' },
  myTeam: { label: 'My team', description: 'Everything for the first team. Scores for the other.' },
};

const DESCRIPTION_LINE_HEIGHT = 18;

interface LayoutPickerProps {
  setup: Pick<GameSetup, 'teams' | 'scoringSystemId' | 'buttonLayout'>;
  onChange(changes: Pick<GameSetup, 'buttonLayout'>): void;
  /** True inside a card or a sheet, where the default background would not show. */
  isOnSurface?: boolean;
}

/** The diagrams and a line about the chosen one. Its height is the same for every choice. */
export function LayoutPicker({
  setup,
  onChange,
  isOnSurface = false,
}: LayoutPickerProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const lineCount = useContentLayout().isNarrow || fontScale > 1 ? 2 : 1;
  return (
    <View style={styles.picker}>
      <ControlGroup role="radiogroup" label="Buttons" style={styles.options}>
        {listButtonLayouts(setup).map((buttonLayout) => {
          const { label } = LAYOUT_TEXTS[buttonLayout];
          const isSelected = buttonLayout === setup.buttonLayout;
          return (
            <Pressable
              key={buttonLayout}
              role="radio"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange({ buttonLayout })}
              style={[
                styles.option,
                isOnSurface && styles.optionOnSurface,
                isSelected && styles.selectedOption,
              ]}
              testID={`layout.${buttonLayout}`}
            >
              <LayoutDiagram layout={buttonLayout} teams={setup.teams} />
              <FittedText
                text={label}
                variant="footnoteStrong"
                align="center"
                isMuted={!isSelected}
              />
            </Pressable>
          );
        })}
      </ControlGroup>
      <View
        style={[styles.description, { minHeight: lineCount * DESCRIPTION_LINE_HEIGHT * fontScale }]}
      >
        <FittedText
          text={LAYOUT_TEXTS[setup.buttonLayout].description}
          variant="caption"
          maxLines={lineCount}
          isMuted
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { gap: SPACING.sm },
  options: { flexDirection: 'row', gap: SPACING.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingTop: 10,
    paddingBottom: SPACING.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  optionOnSurface: { backgroundColor: colors.background },
  selectedOption: { borderColor: colors.primary },
  description: { paddingHorizontal: SPACING.xs },
}));
