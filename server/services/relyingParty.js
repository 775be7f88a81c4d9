// Android names the calling app by its signing certificate, where iOS and browsers give a web origin.
const androidOrigin = fingerprint =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

export function relyingParty({ publicUrl, androidCertFingerprints }) {
  const { hostname, origin } = new URL(publicUrl);
  return {
    id: hostname,
    origins: [origin, ...androidCertFingerprints.map(androidOrigin)],
  };
}

export const appleAssociation = ({ iosAppId }) => ({
  webcredentials: { apps: iosAppId ? [iosAppId] : [] },
});

export const androidAssociation = ({
  androidPackage,
  androidCertFingerprints,
}) =>
  androidCertFingerprints.map(fingerprint => ({
    relation: [
      'delegate_permission/common.get_login_creds',
      'delegate_permission/common.handle_all_urls',
    ],
    target: {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));
