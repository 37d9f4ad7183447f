// Requests for the platform's file adapter, which streams to and from the disk.

export function buildUploadRequest(api, { attachmentId, sha256 }) {
  return {
    url: api.getUri({ url: "/attachments" }),
    headers: api.getAuthHeaders(),
    fields: { id: attachmentId, sha256 },
  };
}

export function buildDownloadRequest(api, attachmentId) {
  return {
    url: api.getUri({ url: `/attachments/${attachmentId}` }),
    headers: api.getAuthHeaders(),
  };
}
