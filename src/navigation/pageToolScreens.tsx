export const pageToolScreens = <></>;
