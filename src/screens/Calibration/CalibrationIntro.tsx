import {AppText, Card, NumberedSteps} from '../../components';
import {FaceGrid} from './FaceGrid';

const STEPS = [
  'Disconnect every igniter and charge.',
  'Rest the flight computer on a steady, level table.',
  'Hold each position for two seconds. The app moves on by itself.',
];

export const CalibrationIntro = () => (
  <>
    <Card title="Calibrate the accelerometer">
      <AppText color="textSecondary">
        This corrects the tilt and acceleration readings. It takes about a
        minute, and nothing changes until you save.
      </AppText>
      <NumberedSteps steps={STEPS} />
    </Card>
    <Card title="The six positions">
      <FaceGrid />
    </Card>
  </>
);
