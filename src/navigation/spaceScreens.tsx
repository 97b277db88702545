export const spaceScreens = <></>;
