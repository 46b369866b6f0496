import { readdirSync } from 'node:fs';

const SOURCE_DIRECTORY = './frontend/src';
const FEATURES_DIRECTORY = `${SOURCE_DIRECTORY}/features`;

/** Each layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'features',
  'hooks',
  'store',
  'sync',
  'api',
  'storage',
  'platform',
  'domain',
];

const getLayerPath = (layer) => `${SOURCE_DIRECTORY}/${layer}`;

function createLayerZone(layer, allowedLayers) {
  return {
    target: getLayerPath(layer),
    from: SOURCE_DIRECTORY,
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
    message: `${layer}/ may import only: ${allowedLayers.join(', ') || 'its own files'}.`,
  };
}

function createLayerZones() {
  const zones = LAYERS.map((layer, index) => {
    const isViewLayer = index <= LAYERS.indexOf('hooks');
    const viewLayers = isViewLayer ? ['components', 'design'] : [];
    return createLayerZone(layer, [...viewLayers, ...LAYERS.slice(index + 1)]);
  });
  return [
    ...zones,
    createLayerZone('components', ['design', 'domain']),
    createLayerZone('design', ['domain']),
  ];
}

function createFeatureZones() {
  return readdirSync(new URL(`../../${FEATURES_DIRECTORY}`, import.meta.url)).map((feature) => ({
    target: `${FEATURES_DIRECTORY}/${feature}`,
    from: FEATURES_DIRECTORY,
    except: [`./${feature}`],
    message: 'Features never import each other. Move the shared code to a lower layer.',
  }));
}

/** Zones of `import/no-restricted-paths` for product code. Tests are exempt. */
export const importZones = [
  ...createLayerZones(),
  ...createFeatureZones(),
  {
    target: './frontend',
    from: ['./dev', './e2e', './backend/dev', getLayerPath('testing')],
    message: 'Product code never imports development or test code.',
  },
];
