import { getToday, openDatabase, type DeviceServices } from '@starwend/core';
import { loadDataSet } from '@starwend/core/test/data-set';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { getPanelElement } from './desktop-frame';
import { App } from '../src/App';
import { ControlPanel } from './panel/ControlPanel';
import { createPreviewServices, type PreviewServices } from './preview-services';
import { usePreviewState } from './preview-state';
import { createSampleData } from './sample-data/sample-data';
import { drawSamplePhoto } from './sample-data/sample-photo';
import { installAccessibilityEvents } from './stand-ins/accessibility-events';
import { getStatementCount } from './stand-ins/preview-connection';
import { installReturnKeyHandler } from './stand-ins/return-key';
import { installSurfaceRelease } from './stand-ins/surface-release';
import { applyTouchActionDuringTouches } from './stand-ins/touch-scrolling';
import { openSqlConnection } from '../src/device/sql-connection';

declare global {
  interface Window {
    /** The browser tests' access to the stand-ins. */
    starwendPreview: {
      state: typeof usePreviewState;
      services: PreviewServices;
      getStatementCount: () => number;
    };
  }
}

async function loadPendingData(services: DeviceServices): Promise<void> {
  const { pendingData } = usePreviewState.getState();
  if (pendingData === null) return;

  const dataSet =
    typeof pendingData === 'string'
      ? createSampleData(pendingData, getToday(services.clock))
      : pendingData;
  const connection = await openSqlConnection();
  await loadDataSet(
    { ...services, database: await openDatabase(connection) },
    dataSet,
    drawSamplePhoto,
  );
  await connection.close();
  usePreviewState.setState({ pendingData: null });
}

export async function renderPreviewApp(): Promise<void> {
  const services = await createPreviewServices();
  await loadPendingData(services);
  window.starwendPreview = { state: usePreviewState, services, getStatementCount };
  installAccessibilityEvents();
  installReturnKeyHandler();
  installSurfaceRelease();
  applyTouchActionDuringTouches();

  registerRootComponent(function PreviewRoot() {
    return <App deviceServices={services} />;
  });

  const panelElement = getPanelElement();
  if (panelElement) {
    // The element outlives a reload of the iframe, so each launch renders into a new child.
    const container = panelElement.ownerDocument.createElement('div');
    panelElement.replaceChildren(container);
    createRoot(container).render(<ControlPanel services={services} />);
  }
}
