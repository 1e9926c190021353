import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { Fresh } from '../../providers/TapGuard';
import { settingsChanged } from '../../services/store/events';
import { AppText } from '../common/AppText';
import { Chips } from '../common/Chips';
import { Panel } from '../common/Panel';
import { Body, Screen } from '../common/Screen';
import { useCannotListen } from '../exercise/useCannotListen';
import { CannotListenStatus } from './CannotListenStatus';
import { Copies } from './Copies';
import { InstallHint } from './InstallHint';
import { ResetProgress } from './ResetProgress';
import { SavingStatus } from './SavingStatus';
import { SettingSwitch } from './SettingSwitch';

const THEMES = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.settings.theme);
  // A question that is open no longer holds once another tab has replaced the progress.
  const timesReplaced = useAppSelector((state) => state.storageStatus.timesReplaced);
  const cannotListen = useCannotListen();
  return (
    <Screen title="Settings" isTab>
      <Fresh of={cannotListen}>
        <Body>
          {cannotListen && <CannotListenStatus />}
          <Panel title="Theme">
            <Chips
              name="theme"
              labels={THEMES}
              value={theme}
              onChange={(choice) => dispatch(settingsChanged({ theme: choice }))}
            />
          </Panel>
          <Panel title="Learning">
            <SettingSwitch
              setting="soundsOn"
              label="Sound effects"
              detail={cannotListen ? 'Silent while you can’t listen.' : 'Pronunciation always plays.'}
            />
            <SettingSwitch setting="hapticsOn" label="Haptics" />
            <SettingSwitch
              setting="handwrittenFirst"
              label="Show handwritten form first"
              detail="On cards. Quizzes then ask letters in handwriting too."
            />
            <AppText variant="caption" color="fadedInk">
              This app teaches everyday Israeli pronunciation. Some communities read prayers differently.
            </AppText>
          </Panel>
          <Panel key={timesReplaced} title="Your progress">
            <SavingStatus />
            <Copies />
            <ResetProgress />
          </Panel>
          <InstallHint />
        </Body>
      </Fresh>
    </Screen>
  );
}
