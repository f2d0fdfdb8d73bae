import {plural} from '@stridekin/core/text';
import {useEffect} from 'react';
import {ActivityIndicator} from 'react-native';
import {BrandMark} from '../../components/BrandMark';
import {useIsInBackground} from '../../hooks/useIsInBackground';
import {useObservable} from '../../hooks/useObservable';
import type {Pairing} from '../../tasks/watch/Pairing';
import {colors} from '../../theme';
import {Face} from './parts/Face';
import {FaceText} from './parts/FaceText';

interface PairingFaceProps {
  pairing: Pairing;
  /** Workouts of the athlete whose watch this was until it was unpaired. */
  unsent?: number;
}

const inFours = (code: string) => code.replace(/\d{4}(?=\d)/g, '$& ');

export function PairingFace({pairing, unsent = 0}: PairingFaceProps) {
  const {code, problem} = useObservable(pairing.offer);
  const isInBackground = useIsInBackground();

  useEffect(
    () => (isInBackground ? undefined : pairing.seek()),
    [isInBackground, pairing],
  );

  return (
    <Face>
      <BrandMark size={28} />
      <FaceText kind="title">Pair your watch</FaceText>
      {!!code && (
        <>
          <FaceText kind="code" color="navy">
            {inFours(code)}
          </FaceText>
          <FaceText>
            Enter this on your phone, in Profile › Connections.
          </FaceText>
        </>
      )}
      {!!problem && <FaceText role="alert">{problem}</FaceText>}
      {!code && !problem && (
        <ActivityIndicator
          aria-label="Getting a code"
          size="large"
          color={colors.navy}
        />
      )}
      {unsent > 0 && (
        <FaceText color="rust">{plural(unsent, 'workout')} not sent</FaceText>
      )}
    </Face>
  );
}
