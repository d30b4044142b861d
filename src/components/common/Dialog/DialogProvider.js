import uniqueId from 'lodash/uniqueId';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import DialogContext from '../../../context/DialogContext';
import NameDialog from './NameDialog';
import styles from './style';
import Dialog from '.';

const ConfirmDialog = ({onResolve, ...props}) => (
  <Dialog
    {...props}
    onConfirm={() => onResolve(true)}
    onCancel={() => onResolve(false)}
  />
);

/** Shows one dialog at a time above `children`, which it hides from screen readers meanwhile. */
const DialogProvider = ({children}) => {
  const [dialog, setDialog] = useState(null);

  const dialogs = useMemo(() => {
    const openDialog = (Component, props) =>
      new Promise(resolve => {
        const onResolve = result => {
          setDialog(null);
          resolve(result);
        };
        setDialog(
          <Component key={uniqueId()} {...props} onResolve={onResolve} />,
        );
      });
    return {
      confirmAction: props => openDialog(ConfirmDialog, props),
      promptName: props => openDialog(NameDialog, props),
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      <View
        aria-hidden={dialog !== null}
        collapsable={false}
        style={styles.app}>
        {children}
      </View>
      {dialog}
    </DialogContext>
  );
};

export default DialogProvider;
