import { deleteBall, updateBall } from '../../services/balls.db.js';
import useDatabase from '../useDatabase';
import useWriteQueue from '../useWriteQueue';

const useBallEditor = (session, ballId) => {
  const database = useDatabase();
  const queue = useWriteQueue();

  return {
    queue,
    changeBall: (label, getChanges) =>
      queue.enqueue({ label, run: () => updateBall(database, session, ballId, getChanges) }),
    removeBall: () => deleteBall(database, session, ballId),
  };
};

export default useBallEditor;
