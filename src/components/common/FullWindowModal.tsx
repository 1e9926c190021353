import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** Without `supportedOrientations`, iOS turns a modal to portrait. */
export function FullWindowModal(props: ModalProps): ReactElement {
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
