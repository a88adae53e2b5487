import * as task from '../controllers/task.controller';
import { route } from './route';

export const taskRoutes = [
  route('getEditQueue', task.queue),
  route('listTasks', task.list),
  route('getTask', task.get),
  route('createTask', task.create),
  route('updateTask', task.update),
  route('removeTask', task.remove),
  route('commitTask', task.commit),
  route('declineTask', task.decline),
  route('completeTask', task.complete),
];
