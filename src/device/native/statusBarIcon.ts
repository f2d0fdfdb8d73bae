import {colors} from '../../theme';

/** The Android drawable that every notification of ours carries. */
export const STATUS_BAR_ICON = {name: 'ic_notification', color: colors.navy};
