import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  createCamera,
  deleteCamera,
  getCamera,
  getCameraAvailability,
  listCameras,
  updateCamera,
} from '@/http/generated/api';
import type { CameraResponse, CameraZone } from '@/http/generated/api.schemas';
import { createCameraBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { goBack } from '@/services/navigation';

export const GRID_COLUMN_COUNT = 2;
const AVAILABILITY_INTERVAL_MS = 30_000;
// A `streamRef` is valid for at least an hour.
const STREAM_RENEWAL_INTERVAL_MS = 30 * 60_000;

export interface CameraGridRow {
  id: string;
  zone: CameraZone;
  cameras: CameraResponse[];
}

function groupIntoRows(cameras: CameraResponse[]): CameraGridRow[] {
  const rows: CameraGridRow[] = [];
  for (const camera of cameras) {
    const lastRow = rows[rows.length - 1];
    if (lastRow?.zone === camera.zone && lastRow.cameras.length < GRID_COLUMN_COUNT) {
      lastRow.cameras.push(camera);
    } else {
      rows.push({ id: camera.id, zone: camera.zone, cameras: [camera] });
    }
  }
  return rows;
}

export function useCameraRows() {
  return useScreenQuery({
    queryKey: ['cameras', 'grid'],
    queryFn: () => fetchAllItems((page) => listCameras(page)),
    select: groupIntoRows,
  });
}

export function useCameraAvailability() {
  return useScreenQuery({
    queryKey: ['cameras', 'availability'],
    queryFn: () => getCameraAvailability(),
    refetchInterval: AVAILABILITY_INTERVAL_MS,
  });
}

/** Never served from an earlier visit's cache, whose `streamRef` may have expired. */
export function useCamera(cameraId: string) {
  return useScreenQuery({
    queryKey: ['cameras', 'detail', cameraId],
    queryFn: () => getCamera(cameraId),
    refetchInterval: STREAM_RENEWAL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Creates a camera, or edits `camera`. */
export function useCameraForm(camera?: CameraResponse) {
  const { t } = useTranslation();
  return useApiForm({
    schema: createCameraBody,
    defaultValues: {
      name: camera?.name ?? '',
      zone: camera?.zone ?? 'entrance',
      streamName: camera?.streamName ?? '',
    },
    submit: (values, changes) => (camera ? updateCamera(camera.id, changes) : createCamera(values)),
    invalidates: ['cameras', 'home'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}

export function useDeleteCamera(cameraId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deleteCamera(cameraId),
    invalidates: ['cameras', 'home'],
    successMessage: t('cameras.deleted'),
    onSuccess: goBack,
  });
}
