import '@/dev/preview.css';

import { App } from '@/app/App';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from '@/dev/preview-services';
import { findScenario } from '@/dev/scenarios';

const scenarioName = new URLSearchParams(window.location.search).get('scenario');
const services = createPreviewServices(scenarioName === null ? null : findScenario(scenarioName));

registerRootComponent(() => <App services={services} />);
