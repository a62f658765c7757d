import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'strikebook.db';

export const openConnection = () => openDatabaseAsync(DATABASE_NAME);
