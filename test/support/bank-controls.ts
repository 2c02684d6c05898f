import { getLocalUrl } from '@/dev/environment';

/** Returns a function that runs a control of the simulated bank at `ports`. */
export function connectBankControls(ports) {
  return async (name, input = {}) => {
    const response = await fetch(`${getLocalUrl(ports.bank)}/controls/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input),
    });
    if (!response.ok) throw new Error(`Control ${name} failed: ${await response.text()}`);
    return response.json();
  };
}
