export const IOS = { name: "iOS", os: "ios", version: "18.0" } as const;
export const ANDROID_11 = { name: "Android 11", os: "android", version: 30 } as const;
export const ANDROID_14 = { name: "Android 14", os: "android", version: 34 } as const;

export const ANDROIDS = [ANDROID_11, ANDROID_14];
export const MODELS = [IOS, ...ANDROIDS];
export type Model = (typeof MODELS)[number];

export const MODELS_AT_EACH_MTU = MODELS.flatMap((model) =>
  [23, 185, 517].map((mtu) => ({ label: `${model.name} at MTU ${mtu}`, model, mtu })),
);
