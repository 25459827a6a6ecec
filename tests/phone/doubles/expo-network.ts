export const NetworkStateType = { NONE: 'NONE', WIFI: 'WIFI' };

export const network = { type: NetworkStateType.WIFI };

export const getNetworkStateAsync = async () => ({ ...network });
