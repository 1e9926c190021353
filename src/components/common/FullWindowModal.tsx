import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { useUncovering } from '../../providers/TapGuard';

/** Without `supportedOrientations`, iOS turns a modal to portrait. */
export function FullWindowModal(props: ModalProps): ReactElement {
  useUncovering();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
