import * as v from 'valibot';
import type { BySide } from '../../domain/game/sides';
import { THEME_PREFERENCES, type Settings } from '../../domain/settings';
import type { Database } from '../../services/Database';
import { booleanColumnSchema } from './booleanColumn';

const settingsRowSchema = v.object({
  theme: v.picklist(THEME_PREFERENCES),
  isHapticsEnabled: booleanColumnSchema,
});

const lastNamesRowSchema = v.object({ last_team1_name: v.string(), last_team2_name: v.string() });

export function selectSettings(database: Database): Settings {
  const [row] = database.executeSql(
    'SELECT theme, is_haptics_enabled AS isHapticsEnabled FROM settings',
  );
  return v.parse(settingsRowSchema, row);
}

export function updateSettings(database: Database, { theme, isHapticsEnabled }: Settings): void {
  database.executeSql('UPDATE settings SET theme = ?, is_haptics_enabled = ?', [
    theme,
    Number(isHapticsEnabled),
  ]);
}

export function selectLastTeamNames(database: Database): BySide<string> {
  const [row] = database.executeSql('SELECT last_team1_name, last_team2_name FROM settings');
  const columns = v.parse(lastNamesRowSchema, row);
  return { 1: columns.last_team1_name, 2: columns.last_team2_name };
}

export function updateLastTeamNames(database: Database, names: BySide<string>): void {
  database.executeSql('UPDATE settings SET last_team1_name = ?, last_team2_name = ?', [
    names[1],
    names[2],
  ]);
}
