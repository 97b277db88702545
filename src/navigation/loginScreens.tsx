export const loginScreens = <></>;
