/** Options that exist on original-generation trackers only. */
export interface TrackerOptions {
  isRelayEnabled: boolean;
  isSimulatingFlight: boolean;
  isRecordingEnabled: boolean;
}
