import { useEffect, useRef, useState } from 'react';
import { loadDeviceSettings, saveDeviceSettings } from './deviceSettings';
import './PreviewFrame.css';

const CONTROLS = [
  {
    name: 'connectionType',
    legend: 'Connection',
    options: { wifi: 'Wi-Fi', cellular: 'Cellular', none: 'Offline' },
  },
  {
    name: 'cameraStatus',
    legend: 'Camera permission',
    options: {
      granted: 'Allowed',
      blocked: 'Denied',
      unavailable: 'No camera',
    },
  },
  {
    name: 'storageLevel',
    legend: 'Free storage',
    options: { ample: 'Plenty', low: 'Low' },
  },
];

const PreviewFrame = () => {
  const iframeRef = useRef(null);
  const [settings, setSettings] = useState(loadDeviceSettings);
  const [systemAction, setSystemAction] = useState('');

  useEffect(() => {
    const showAction = event => setSystemAction(event.detail);
    window.addEventListener('systemaction', showAction);
    return () => window.removeEventListener('systemaction', showAction);
  }, []);

  const updateSettings = changes => {
    setSettings(saveDeviceSettings(changes));
    iframeRef.current.contentWindow.updateDeviceSettings?.(changes);
  };

  const restartApp = () => iframeRef.current.contentWindow.location.reload();

  return (
    <main className="preview">
      <iframe ref={iframeRef} src="/?phone" title="Walkdown" />
      <aside>
        <h1>Walkdown preview</h1>
        <p>
          These controls stand in for the phone. The test logins are in
          dev/logins.json.
        </p>
        {CONTROLS.map(({ name, legend, options }) => (
          <fieldset key={name}>
            <legend>{legend}</legend>
            {Object.entries(options).map(([value, label]) => (
              <label key={value}>
                <input
                  type="radio"
                  name={name}
                  checked={settings[name] === value}
                  onChange={() => updateSettings({ [name]: value })}
                />
                {label}
              </label>
            ))}
          </fieldset>
        ))}
        <button onClick={restartApp}>Restart the app</button>
        <p role="status">{systemAction}</p>
      </aside>
    </main>
  );
};

export default PreviewFrame;
