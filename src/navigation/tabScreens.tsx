export const tabScreens = <></>;
