import moment from 'moment';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { CANNOT_LISTEN_MS, cannotListenSet } from '../../services/store/cannotListen';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Panel } from '../common/Panel';

export function CannotListenStatus(): ReactElement {
  const dispatch = useAppDispatch();
  const since = useAppSelector((state) => state.settings.cannotListenSince);
  const until = moment(since).add(CANNOT_LISTEN_MS).format('HH:mm');
  return (
    <Panel title="“I can’t listen now” is on">
      <AppText>{`Until ${until}, the app shows readings in place of its sounds.`}</AppText>
      <Button
        testID="can-listen"
        icon="volume-high"
        label="Turn sound on"
        onPress={() => dispatch(cannotListenSet(false))}
      />
    </Panel>
  );
}
