/** A stand-in for the biometric prompt. `device.biometrics` is `none`, `faceId`, `lockedOut` or unset. */
import { Button } from '@planeside/mobile/src/components/ui/Button';
import { IconTile } from '@planeside/mobile/src/components/ui/Icon';
import { Column } from '@planeside/mobile/src/components/ui/Stack';
import { Text } from '@planeside/mobile/src/components/ui/Text';
import type { BiometricResult, Biometrics } from '@planeside/mobile/src/platform/biometrics';
import { getDeviceSetting } from './storage';
import { setSystemSheet } from './systemSheet';

let lastResult: BiometricResult | undefined;

function getEnrolledKind() {
  const setting = getDeviceSetting('biometrics');
  if (setting === 'none') return null;
  return setting === 'faceId' ? 'faceId' : 'fingerprint';
}

function Sensor({
  cancelLabel,
  onResult,
}: {
  cancelLabel: string;
  onResult: (result: BiometricResult) => void;
}) {
  const isFace = getEnrolledKind() === 'faceId';
  const hasFailed = lastResult === 'failed';
  return (
    <>
      <Column gap="md" align="center">
        <IconTile
          name={isFace ? 'face' : 'fingerprint'}
          tone={hasFailed ? 'danger' : 'action'}
          size={88}
          isRound
        />
        <Text color={hasFailed ? 'danger' : 'secondary'} align="center">
          {hasFailed ? 'Not recognized. Try again.' : "On a phone, the system's own prompt appears here."}
        </Text>
      </Column>
      <Button label={isFace ? 'Look at the camera' : 'Touch the sensor'} onPress={() => onResult('passed')} />
      <Button
        variant="tint"
        label={isFace ? 'Show another face' : 'Use the wrong finger'}
        onPress={() => onResult('failed')}
      />
      <Button variant="plain" label={cancelLabel} onPress={() => onResult('cancelled')} />
    </>
  );
}

export const biometrics: Biometrics = {
  getEnrolledKind: () => Promise.resolve(getEnrolledKind()),

  authenticate({ message, cancelLabel }) {
    if (getEnrolledKind() === null) return Promise.resolve('unavailable');
    if (getDeviceSetting('biometrics') === 'lockedOut') return Promise.resolve('lockedOut');
    return new Promise((resolve) => {
      function finishPrompt(result: BiometricResult): void {
        lastResult = result;
        setSystemSheet(null);
        resolve(result);
      }
      const content = <Sensor cancelLabel={cancelLabel} onResult={finishPrompt} />;
      setSystemSheet({ title: message, content, onDismiss: () => finishPrompt('cancelled') });
    });
  },
};
