import { TaskDetail } from '../../components/edits/TaskDetail';
import type { ScreenProps } from '../../navigation/screen';

export default function EditScreen({ navigation, route }: ScreenProps<'Edit'>) {
  return <TaskDetail id={route.params.id} onRemoved={navigation.goBack} />;
}
