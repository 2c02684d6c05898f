interface Setting {
  name: string;
  value: () => string;
}

export function readSetting(setting: Setting): string {
  const value = setting.value();
  if (!value) throw new Error(`Missing setting ${setting.name}. See docs/deployment.md.`);
  return value;
}

export function readHttpsUrl(setting: Setting): string {
  const url = readSetting(setting);
  if (!url.startsWith('https://')) throw new Error(`${setting.name} must start with https://`);
  return url.replace(/\/+$/, '');
}
