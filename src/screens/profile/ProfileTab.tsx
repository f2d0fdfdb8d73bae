import {capitalise} from '@stridekin/core/text';
import {UNIT_NAMES, UNITS} from '@stridekin/core/units';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {useAccount} from '../../contexts/AccountContext';
import {useAthlete, useChangeSettings} from '../../contexts/AthleteContext';

const UNIT_OPTIONS = UNITS.map(value => ({
  value,
  label: capitalise(UNIT_NAMES[value].many),
}));

export function ProfileTab() {
  const account = useAccount();
  const {displayName, email, units} = useAthlete();
  const changeSettings = useChangeSettings();
  return (
    <Screen title="Profile">
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        detail={email}
      />
      <Segments
        isSetting
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={value => changeSettings({units: value})}
      />
      <Button
        label="Sign out"
        kind="outline"
        onPress={() => account.signOut()}
      />
    </Screen>
  );
}
