import {addListener} from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useDispatch} from 'react-redux';
import {noticeShown} from '../../../stores/actions';
import NoticeList from './NoticeList';

const VISIBLE_MS = {success: 2500, info: 5000, error: 7000};
// Notices this close together, as at launch, are shown together instead of replacing each other.
const GROUPING_WINDOW_MS = 300;

const TOAST_CONFIG = {
  notices: ({isVisible, props, hide}) =>
    isVisible && <NoticeList notices={props.notices} onDismiss={hide} />,
};

/** Shows each `noticeShown` action as a toast. */
const NoticeHost = () => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    let notices = [];
    let lastShownAtMs = 0;
    const showNotice = ({payload: notice}) => {
      const isGrouped = Date.now() - lastShownAtMs < GROUPING_WINDOW_MS;
      notices = isGrouped ? uniqBy([...notices, notice], 'message') : [notice];
      lastShownAtMs = Date.now();
      AccessibilityInfo.announceForAccessibility(notice.message);
      Toast.show({
        type: 'notices',
        visibilityTime: Math.max(...notices.map(({kind}) => VISIBLE_MS[kind])),
        props: {notices},
      });
    };
    return dispatch(
      addListener({actionCreator: noticeShown, effect: showNotice}),
    );
  }, [dispatch]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top} />;
};

export default NoticeHost;
