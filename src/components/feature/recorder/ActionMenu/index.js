import {useState} from 'react';
import {IconButton, ListRow, Sheet} from '../../../common';

/** A button that opens a sheet of `actions`, [{icon, title, subtitle?, disabled?, onPress}], for `name`. */
const ActionMenu = ({name, actions}) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={`More for ${name}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={name} onClose={closeSheet}>
        {actions.map(({onPress, ...action}) => (
          <ListRow
            key={action.title}
            {...action}
            label={action.title}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </Sheet>
    </>
  );
};

export default ActionMenu;
