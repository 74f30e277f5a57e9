import axios from 'axios'

/** `get` resolves to any HTTP reply, as its status and text, and rejects if none came. */
export const createPvgis = (baseURL) => ({
  async get(endpoint, params, signal) {
    const { status, data } = await axios.get(endpoint, {
      baseURL,
      params,
      signal,
      responseType: 'text',
      validateStatus: null,
      // React Native keeps and sends cookies unless told not to, and PVGIS sets some.
      withCredentials: false,
    })
    return { status, body: data }
  },
})
