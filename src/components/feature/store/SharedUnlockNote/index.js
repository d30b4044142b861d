import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {PRODUCT_IDS} from '../../../../domain/products';
import {
  selectProductStatus,
  selectRecordStatus,
  selectSharedVerifiedAt,
} from '../../../../stores/slices/entitlements/selectors';
import {formatDate} from '../../../../utils/formatDate';
import {Icon, Row, Text} from '../../../common';
import styles from './style';

const REOPEN_STEP = 'Open it, restore your purchases there, then come back.';

// By the status of the mic app's record: why nothing is shared, and the next step.
const EXPLANATIONS = {
  appMissing:
    'The store has reported no such purchase, and that app is not on this phone. Install it, restore your purchases there, then come back.',
  recordMissing:
    'The store has reported no such purchase, and that app has shared nothing on this phone yet. Install or open it, restore your purchases there, then come back.',
  notOwned: `That app reports no purchase on this phone. ${REOPEN_STEP}`,
  damaged: `What that app shared is damaged. ${REOPEN_STEP}`,
  tooLarge: `What that app shared is too large to be valid. ${REOPEN_STEP}`,
  unreadable: `That app did not answer. ${REOPEN_STEP}`,
  newerVersion:
    'That app is newer than this one. Update Emberlark to get your mics.',
  untrustedSigner:
    'The copy on this phone is not an official one. Reinstall it from the store, restore your purchases there, then come back.',
};

const formatCheckDate = timestamp => {
  const date = formatDate(timestamp);
  return date === formatDate(Date.now()) ? 'today' : date;
};

const Note = ({icon, color, title, message}) => (
  <View style={styles.note}>
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant="smallLabel" color={color} style={styles.title}>
        {title}
      </Text>
    </Row>
    <Text variant="caption" style={styles.message}>
      {message}
    </Text>
  </View>
);

/** Says that mic modeling is shared by Emberlark Mics, or why it is not. */
const SharedUnlockNote = () => {
  const status = useSelector(state =>
    selectProductStatus(state, PRODUCT_IDS.micModeling),
  );
  const recordStatus = useSelector(selectRecordStatus);
  const verifiedAt = useSelector(selectSharedVerifiedAt);

  if (status === 'owned') {
    return null;
  }
  return status === 'shared' ? (
    <Note
      icon="link-variant"
      color="success"
      title="Yours through Emberlark Mics"
      message={`Checked ${formatCheckDate(verifiedAt)} · works offline`}
    />
  ) : (
    <Note
      icon="link-variant-off"
      color="accentPale"
      title="Already bought them in Emberlark Mics?"
      message={EXPLANATIONS[recordStatus] ?? 'Looking for that purchase…'}
    />
  );
};

export default SharedUnlockNote;
