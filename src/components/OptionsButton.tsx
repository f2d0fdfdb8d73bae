import {IconButton} from './IconButton';
import {useDialogs, type MenuItem} from '../contexts/DialogContext';

export function OptionsButton(menu: {title: string; items: MenuItem[]}) {
  const {showMenu} = useDialogs();
  return (
    <IconButton
      icon="ellipsis-h"
      color="text"
      label={`Options for ${menu.title}`}
      onPress={() => showMenu(menu)}
    />
  );
}
