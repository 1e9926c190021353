import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { browserInstallation, watchOfflineCopy } from '../../services/platform/installation';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';

function OfflineStatus(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? watchOfflineCopy(setIsReady) : undefined), [isFocused]);
  return (
    <AppText>
      {isReady
        ? 'The whole course is on this device, and works offline.'
        : 'The course is not all on this device yet. Stay online until it is.'}
    </AppText>
  );
}

/** In a browser: whether the app works offline, and how to install it. On a phone, nothing. */
export function InstallHint(): ReactElement | null {
  const installation = browserInstallation();
  if (!installation) return null;
  const { canWorkOffline, isInstalled } = installation;
  return (
    <Panel title={isInstalled ? 'Offline use' : 'Install the app'}>
      {canWorkOffline ? (
        <OfflineStatus />
      ) : (
        <AppText>
          Here the app needs a connection. To use it offline, open it from an https address in a normal window.
        </AppText>
      )}
      {canWorkOffline && !isInstalled && (
        <>
          <AppText>
            A browser may clear the progress of a site that you have not opened for a while. To keep yours, choose
            Install or Add to Home screen in the browser’s menu.
          </AppText>
          <AppText variant="caption" color="fadedInk">
            On an iPhone or iPad, tap Share, then Add to Home Screen. There the installed app starts afresh, so save a
            copy here and restore it there.
          </AppText>
        </>
      )}
    </Panel>
  );
}
