export const LIVE_CHARGES_WARNING = {
  title: 'Charges may still be live',
  message:
    'An unfired charge can go off when the rocket is moved. Approach from the side, keep clear of both ends, and switch the flight computer off before you pick it up.',
};
