export const LastKnownPositionCards = () => null;
