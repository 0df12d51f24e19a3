/**
 * The device capabilities that an entry point passes to `App`.
 *
 * @typedef {object} Platform
 * @property {string} apiUrl Base URL of the API, without a trailing slash.
 * @property {boolean} hasNativeAnimationDriver The value for Animated's `useNativeDriver`.
 * @property {PushService} push
 * @property {KeyValueStorage} secureStorage Backed by the Keychain or Keystore.
 * @property {KeyValueStorage & { clear: () => Promise<void> }} cacheStorage Not encrypted.
 * @property {Observable<boolean>} network Emits whether the device is online, also on subscription.
 * @property {Observable<'active' | 'inactive' | 'background'>} appState Emits each change.
 * @property {{ subscribe: (handler: () => boolean) => Unsubscribe }} backButton
 *   Android's Back button. `handler` returns true to consume the press.
 * @property {CodeScanner} codeScanner
 * @property {import('react').ComponentType<SignaturePadProps>} SignaturePad
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {PhotoPicker} photoPicker
 * @property {{ pickDocument: () => Promise<{ name: string, content: Blob } | null> }} documentPicker
 *   Resolves to null when the user cancels.
 * @property {Sharing} sharing
 * @property {Biometrics} biometrics
 * @property {{ trigger: (type: 'selection' | 'success' | 'error') => void }} haptics
 * @property {{ maximize: () => Promise<void>, restore: () => Promise<void> }} brightness
 * @property {{ activate: () => void, deactivate: () => void }} keepAwake
 * @property {ExternalLinks} links
 * @property {{ hide: () => Promise<void> }} splash
 * @property {{ getDetails: () => DeviceDetails, getTimeZone: () => string }} device
 */

/** @typedef {() => void} Unsubscribe */

/**
 * @template Value
 * @typedef {{ subscribe: (listener: (value: Value) => void) => Unsubscribe }} Observable
 */

/** @typedef {'undetermined' | 'granted' | 'denied'} PermissionStatus */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem Resolves for an absent key too.
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<PermissionStatus>} getPermissionStatus
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {(config: { vapidPublicKey: string | null }) => Promise<PushRegistration>} getToken
 *   Rejects when the device cannot register.
 * @property {() => Promise<void>} unregister Drops the registration without calling the API.
 * @property {(listener: (message: PushMessage) => void) => Unsubscribe} onMessage
 * @property {(listener: (event: PushOpenEvent) => void) => Unsubscribe} onOpen
 *   Reports each tap once, including the tap that launched the app.
 * @property {(count: number) => void} setBadge
 * @property {(messageId: string) => void} dismissMessage
 */

/**
 * An APNs device token, or a Web Push endpoint URL with its `keys`.
 *
 * @typedef {{ token: string, keys?: { p256dh: string, auth: string } }} PushRegistration
 */

/**
 * @typedef {object} PushMessage
 * @property {string} messageId
 * @property {string | null} appointmentId
 * @property {'reminder' | 'general' | 'precheckin_done' | 'status'} kind
 * @property {number} unreadCount
 */

/**
 * @typedef {object} PushOpenEvent
 * @property {string} messageId
 * @property {string | null} appointmentId
 * @property {'precheckin' | 'barcode' | 'directions' | 'visit' | null} action
 *   Null for a tap on the notification's body.
 */

/**
 * @typedef {object} CodeScanner
 * @property {() => Promise<PermissionStatus>} getPermissionStatus
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {import('react').ComponentType<ScannerViewProps>} ScannerView
 */

/**
 * @typedef {object} ScannerViewProps
 * @property {boolean} isActive The camera runs only while this is true.
 * @property {'front' | 'back'} facing The preferred camera.
 * @property {(value: string) => void} onCode Called repeatedly while a QR code is in view.
 * @property {(error: Error) => void} onError
 * @property {import('react-native').ViewStyle} [style]
 */

/**
 * Draws black strokes on a transparent background. Remount it to clear it.
 *
 * @typedef {object} SignaturePadProps
 * @property {() => void} onStrokeStart
 * @property {(strokes: { x: number, y: number }[][]) => void} onStrokeEnd
 *   Receives every stroke so far, in dp from the pad's top left corner.
 * @property {import('react-native').ViewStyle} [style]
 */

/**
 * A modal picker that is open while it is mounted. Dates are `YYYY-MM-DD` and times are `HH:mm`;
 * neither has a time zone.
 *
 * @typedef {object} DatePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {string} value
 * @property {string} [minimumDate] Required in date mode.
 * @property {string} [maximumDate] Required in date mode.
 * @property {(value: string) => void} onSelect
 * @property {() => void} onDismiss
 */

/**
 * @typedef {object} PhotoPicker
 * @property {(source: 'camera' | 'library') => Promise<{ uri: string, file: object } | null>} pickPhoto
 *   `file` is a value for `FormData.append`. Resolves to null when the user cancels. Rejects with
 *   an error whose `code` is 'permission' or 'unavailable'.
 */

/**
 * Both methods also resolve when the user dismisses the share sheet.
 *
 * @typedef {object} Sharing
 * @property {(file: { fileName: string, mimeType: string, content: Blob }) => Promise<void>} shareFile
 * @property {(text: string) => Promise<void>} shareText
 */

/**
 * @typedef {object} Biometrics
 * @property {() => Promise<boolean>} checkAvailability
 * @property {(prompt: { title: string, cancelLabel: string }) => Promise<boolean>} authenticate
 *   Resolves to false when the user cancels or fails.
 */

/**
 * Each method rejects when no app can open the link.
 *
 * @typedef {object} ExternalLinks
 * @property {() => Promise<void>} openSettings
 * @property {(destination: { lat: number, lng: number, name: string }) => Promise<void>} openMaps
 * @property {(phone: string) => Promise<void>} callPhone
 */

/**
 * @typedef {object} DeviceDetails
 * @property {'ios' | 'android'} platform
 * @property {string} model
 * @property {string} osVersion
 * @property {string} appVersion
 */

export {};
