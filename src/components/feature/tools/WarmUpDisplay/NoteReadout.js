import {View} from 'react-native';
import {Text} from '../../../common';
import styles from './style';

const NoteReadout = ({title, note, detail, color}) => (
  <View
    accessible
    role="img"
    aria-label={`${title}: ${note ?? 'none'}, ${detail}`}
    style={styles.readout}>
    <Text variant="caption">{title}</Text>
    <Text
      variant="display"
      color={color}
      allowFontScaling={false}
      style={styles.note}>
      {note?.[0] ?? '–'}
      <Text variant="title" color={color} allowFontScaling={false}>
        {note?.slice(1)}
      </Text>
    </Text>
    <Text variant="smallLabel" color={color} numberOfLines={1}>
      {detail}
    </Text>
  </View>
);

export default NoteReadout;
