import { useState } from 'react';
import { Button, Text, View } from 'react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { openConnection } from '../src/database/connection';
import { toneStyles } from '../src/styles/text.styles';

// The rows that each screen's figures are made from.
const ROW_QUERIES = {
  Stats: ['shots', 'putts', 'sessions', 'rounds', 'holes'].map((table) => `SELECT * FROM ${table}`),
  Yardage: ['SELECT * FROM shots WHERE carryYd IS NOT NULL'],
};

/** The benchmark's reference points: a bare button that makes one insert, and plain row reads. */
const BaselineApp = () => {
  const [scratchConnection, setScratchConnection] = useState(null);
  const [status, setStatus] = useState('');

  const handlePrepare = async () => {
    const connection = await openDatabaseAsync('baseline.db');
    await connection.execAsync('DROP TABLE IF EXISTS taps; CREATE TABLE taps (createdAt INTEGER)');
    setScratchConnection(connection);
    setStatus('Prepared.');
  };

  const handleInsert = async () => {
    const { lastInsertRowId } = await scratchConnection.runAsync('INSERT INTO taps VALUES (?)', [
      Date.now(),
    ]);
    setStatus(`Inserted ${lastInsertRowId}.`);
  };

  const handleRead = async (screenName) => {
    const connection = await openConnection();
    for (const source of ROW_QUERIES[screenName]) await connection.getAllAsync(source);
    setStatus(`${screenName} rows read.`);
  };

  return (
    <View>
      <Button title="Prepare" onPress={handlePrepare} />
      <Button title="Insert" onPress={handleInsert} />
      {Object.keys(ROW_QUERIES).map((screenName) => (
        <Button
          key={screenName}
          title={`Read ${screenName}`}
          onPress={() => handleRead(screenName)}
        />
      ))}
      <Text style={toneStyles.text}>{status}</Text>
    </View>
  );
};

export default BaselineApp;
