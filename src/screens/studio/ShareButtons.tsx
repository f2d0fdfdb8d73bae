import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {Inline} from '../../components/Inline';

export function ShareButtons({workoutId}: {workoutId: string}) {
  const navigation = useNavigation();
  return (
    <Inline>
      <Button
        kind="outline"
        fill
        label="Share"
        onPress={() => navigation.navigate('ShareStudio', {workoutId})}
      />
      <Button
        fill
        kind="outline"
        label="Post as story"
        onPress={() => navigation.navigate('NewStory', {workoutId})}
      />
    </Inline>
  );
}
