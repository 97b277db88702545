export const permissionScreens = <></>;
