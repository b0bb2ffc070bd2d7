import {
  AppText,
  Banner,
  Card,
  Hero,
  RingGauge,
  StateMessage,
  useChangeAnnouncement,
} from '../../components';
import type {CalibrationProgress} from '../../core/flightComputer/calibration.slice';
import {CALIBRATION_FACES} from '../../domain/flightComputer/calibrationFaces';
import {FaceGrid} from './FaceGrid';

interface CalibrationResultProps {
  progress: Exclude<CalibrationProgress, {step: 'measuring'}>;
}

const FACE_COUNT = CALIBRATION_FACES.length;

const TITLES = {
  measured: 'Ready to save',
  saving: 'Ready to save',
  saved: 'Calibration complete',
  rejected: 'The readings do not add up',
};

export const CalibrationResult = ({progress}: CalibrationResultProps) => {
  const title = TITLES[progress.step];
  useChangeAnnouncement(title, {announceOnMount: true});
  if (progress.step === 'rejected') {
    return (
      <Card>
        <StateMessage
          tone="danger"
          title={title}
          message="Nothing was saved, and the old calibration is still in force. Try again on a steady table. If it fails again, the accelerometer may be damaged: do not fly it."
        />
      </Card>
    );
  }
  const isSaved = progress.step === 'saved';
  return (
    <Hero
      gauge={
        <RingGauge
          progress={1}
          tone={isSaved ? 'good' : 'info'}
          label={isSaved ? undefined : 'Measured'}
          value={isSaved ? 'Saved' : `${FACE_COUNT} of ${FACE_COUNT}`}
          icon={isSaved ? 'check-bold' : undefined}
        />
      }>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      {progress.step === 'measured' && progress.errorMessage !== null ? (
        <Banner
          tone="danger"
          title="Save was not confirmed"
          message={`${progress.errorMessage} Your measurements are kept.`}
        />
      ) : (
        <AppText color="textSecondary" align="center">
          {isSaved
            ? 'The device read back the new calibration and is using it now.'
            : 'Save to replace the calibration on the flight computer.'}
        </AppText>
      )}
      <FaceGrid measuredCount={FACE_COUNT} />
    </Hero>
  );
};
