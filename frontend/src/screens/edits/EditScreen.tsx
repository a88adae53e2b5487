import { TaskView } from '../../components/edits/TaskView';
import type { ScreenProps } from '../../navigation/screen';

export function EditScreen({ navigation, route }: ScreenProps<'Edit'>) {
  return <TaskView id={route.params.id} onRemoved={navigation.goBack} />;
}
