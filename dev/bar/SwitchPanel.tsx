import {switches} from '../browser/switches';
import {STORE_ANSWERS, TEST_PURCHASE_CODE} from '../stand-ins/billing';
import {DOWNLOAD_ENDINGS} from '../stand-ins/scriptedDownloader';
import type {DevControls, Switches} from '../switches';
import {Choice} from './Choice';

const TOGGLES = [
  {key: 'offline', label: 'Offline'},
  {key: 'denyPhotos', label: 'Deny Photos'},
] as const;

interface Props {
  values: Switches;
  controls: DevControls;
}

export const SwitchPanel = ({values, controls}: Props) => (
  <div className="switches">
    <fieldset>
      <legend>Device</legend>
      {TOGGLES.map(({key, label}) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={values[key]}
            onChange={({target}) => switches.set({[key]: target.checked})}
          />
          {label}
        </label>
      ))}
      <Choice
        label="Text size"
        values={[1, 1.5, 2]}
        value={values.textScale}
        onChange={textScale => switches.set({textScale})}
      />
      <Choice
        label="Scan delay, ms"
        values={[0, 1000, 5000]}
        value={values.probeDelayMs}
        onChange={probeDelayMs => switches.set({probeDelayMs})}
      />
      <Choice
        label="Download"
        values={['real', ...DOWNLOAD_ENDINGS]}
        value={values.download}
        onChange={download => switches.set({download})}
      />
    </fieldset>
    <fieldset>
      <legend>Test store</legend>
      <Choice
        label="Purchase"
        values={STORE_ANSWERS}
        value={values.store}
        onChange={store => switches.set({store})}
      />
      <span>
        Code <code>{TEST_PURCHASE_CODE}</code>
      </span>
      <button onClick={controls.approvePurchase}>Grant Pro</button>
      <button onClick={controls.refundPurchase}>Refund</button>
    </fieldset>
  </div>
);
