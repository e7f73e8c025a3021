import * as v from 'valibot';
import type { BySide } from '../../domain/game/sides';
import { THEME_PREFERENCES, type Settings } from '../../domain/settings';
import type { Database } from '../../services/Database';
import { booleanColumnSchema, createJsonColumnSchema } from './columns';
import { defineTable, listFields } from './table';

const settingsRowSchema = v.object({
  theme: v.picklist(THEME_PREFERENCES),
  isHapticsEnabled: booleanColumnSchema,
  arePlayerNamesShared: booleanColumnSchema,
  autoAskTeamNames: createJsonColumnSchema(v.array(v.string())),
  mirroredGameId: v.nullable(v.string()),
  lastBackupAt: v.nullable(v.number()),
});

const SETTINGS = defineTable('settings', listFields(settingsRowSchema));

const lastNamesRowSchema = v.object({ last_team1_name: v.string(), last_team2_name: v.string() });

export function selectSettings(database: Database): Settings {
  const [row] = SETTINGS.selectRows(database);
  return v.parse(settingsRowSchema, row);
}

export function updateSettings(database: Database, settings: Settings): void {
  database.executeSql(SETTINGS.updateSql, SETTINGS.encodeRow(settings));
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
