import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CameraResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { CameraScreen } from './CameraScreen';
import { CamerasScreen } from './CamerasScreen';
import { EditCameraScreen } from './EditCameraScreen';

const CAMERA: CameraResponse = {
  id: 'camera-1',
  zone: 'entrance',
  name: 'Main gate',
  streamName: 'main-gate',
  streamRef: '/streams/first/index.m3u8',
  streamRefExpiresAt: '2027-05-10T11:00:00Z',
  snapshotUrl: '/cameras/camera-1/snapshot',
};

describe('grid', () => {
  test('groups cameras by zone', async () => {
    mockApi({
      'GET /cameras': createPage([CAMERA, { ...CAMERA, id: 'camera-2', zone: 'public' }]),
    });
    await renderScreen(CamerasScreen);

    expect(await screen.findByText('Entrance')).toBeOnTheScreen();
    expect(screen.getByText('Public areas')).toBeOnTheScreen();
  });

  test('replaces a snapshot with a placeholder when offline', async () => {
    mockApi({ 'GET /cameras': createPage([CAMERA]) });
    await renderScreen(CamerasScreen);
    await screen.findByText('Main gate');

    await setOffline(true);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

describe('player', () => {
  async function renderPlayer() {
    mockApi({ 'GET /cameras/camera-1': CAMERA });
    const result = await renderScreen(CameraScreen, { params: { id: CAMERA.id } });
    await screen.findByTestId('video-player');
    return result;
  }

  async function reportPositions(positions: number[]) {
    for (const position of positions) {
      await act(async () => fireEvent(screen.getByTestId('video-player'), 'progress', position));
      await advanceTime(1000);
    }
  }

  test('allows rotation', async () => {
    const { services } = await renderPlayer();

    expect(services.deviceControl.allowRotation).toHaveBeenCalledTimes(1);
  });

  test('stays Live while the position advances', async () => {
    await renderPlayer();

    await reportPositions(Array.from({ length: 20 }, (_item, index) => index));

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('stops showing Live when the position repeats', async () => {
    await renderPlayer();

    await reportPositions([1, 2, 2, 2, 2]);

    expect(screen.queryByText('Live')).toBeNull();
  });

  test('offers Retry after 15 seconds without progress', async () => {
    await renderPlayer();

    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('retries with a new streamRef', async () => {
    await renderPlayer();
    await act(async () => fireEvent(screen.getByTestId('video-player'), 'error'));
    mockApi({ 'GET /cameras/camera-1': { ...CAMERA, streamRef: '/streams/second/index.m3u8' } });

    await pressButton('Retry');
    await advanceTime(100);

    expect(screen.getByTestId('video-player')).toHaveProp(
      'uri',
      'https://api.sadyba.test/streams/second/index.m3u8',
    );
  });
});

describe('editor', () => {
  async function renderEditor() {
    mockApi({ 'GET /cameras/camera-1': CAMERA, 'PATCH /cameras/camera-1': CAMERA });
    await renderScreen(EditCameraScreen, { role: 'manager', params: { id: CAMERA.id } });
  }

  test('saves a changed zone', async () => {
    await renderEditor();

    await pressButton('Perimeter');
    await pressButton('Save');

    expect(listCalls('PATCH /cameras/camera-1')[0]?.body).toEqual({ zone: 'perimeter' });
  });

  test('rejects a stream name with a space', async () => {
    await renderEditor();

    await typeText('Stream name', 'main gate');
    await pressButton('Save');

    expect(screen.getByText(/^Use only Latin letters, digits/)).toBeOnTheScreen();
  });
});
