package assistant

import (
	"github.com/gabriel-vasile/mimetype"

	"zhenhao/server/internal/aiprovider"
)

// MaxAudioBytes bounds a recording. The app's 60 seconds at 32 kbit/s take about 240 KB.
const MaxAudioBytes = 2 << 20

// extensionsByMIMEType lists the accepted formats. Android labels its AAC recordings as generic MP4.
var extensionsByMIMEType = map[string]string{
	"audio/x-m4a": ".m4a",
	"audio/mp4":   ".m4a",
	"video/mp4":   ".m4a",
	"audio/wav":   ".wav",
	"audio/mpeg":  ".mp3",
	"audio/ogg":   ".ogg",
	"video/webm":  ".webm",
}

// parseAudio checks the size and the real format of data. It names the file
// itself, so that the client's file name never reaches the provider.
func parseAudio(data []byte) (aiprovider.Audio, error) {
	if len(data) > MaxAudioBytes {
		return aiprovider.Audio{}, errAudioTooLarge
	}
	extension, ok := extensionsByMIMEType[mimetype.Detect(data).String()]
	if !ok {
		return aiprovider.Audio{}, errUnsupportedAudio
	}
	return aiprovider.Audio{FileName: "recording" + extension, Data: data}, nil
}
