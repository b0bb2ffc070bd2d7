export const GoForLaunchScreen = () => null;
