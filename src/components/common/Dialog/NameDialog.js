import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {nameSchema} from '../../../domain/names';
import TextField from '../TextField';
import Dialog from '.';

const NameDialog = ({
  title,
  initialName = '',
  schema = nameSchema,
  confirmTitle = 'Save',
  onResolve,
}) => {
  const {control, handleSubmit} = useForm({
    defaultValues: {name: initialName},
    resolver: zodResolver(z.object({name: schema})),
  });
  const {field, fieldState} = useController({control, name: 'name'});
  const submitName = handleSubmit(({name}) => onResolve(name));

  return (
    <Dialog
      title={title}
      confirmTitle={confirmTitle}
      onConfirm={submitName}
      onCancel={() => onResolve(null)}>
      <TextField
        label="Name"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitName}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
};

export default NameDialog;
