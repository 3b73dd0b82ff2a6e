type CameraResult =
  | { kind: 'captured'; uri: string }
  | { kind: 'cancelled' }
  /** When `canAskAgain` is false, only the system settings can grant the permission. */
  | { kind: 'denied'; canAskAgain: boolean }

/** Every URI is a temporary file in the source's own size and format. */
export type PhotoPicker = {
  /** Requests the camera permission when needed, then opens the camera. */
  takePhoto: () => Promise<CameraResult>
  /** Opens the system picker, which needs no permission. Resolves to no URIs when the user cancels. */
  pickFromGallery: (maxCount: number) => Promise<string[]>
  /** Resolves, once, to the result of a picker that was open when Android destroyed the app. */
  getPendingUris: () => Promise<string[]>
}
