package loadcurve

import (
	"archive/zip"
	"bytes"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"adret/server/api"
	"adret/server/internal/apperror"
)

// oneHourCSV holds 1.5 kWh.
const oneHourCSV = "Horodate;Valeur\n2025-01-13T00:30:00+01:00;1000\n2025-01-13T01:00:00+01:00;2000\n"

func readKWh(t *testing.T, content []byte) float64 {
	t.Helper()
	readings, err := ReadFiles([][]byte{content})
	require.NoError(t, err)
	return SumKWh(readings)
}

func readRefusal(t *testing.T, files ...[]byte) *apperror.Error {
	t.Helper()
	_, err := ReadFiles(files)
	require.Error(t, err)
	return apperror.From(err)
}

// createWorkbook gives each sheet the header of the XLSX export and one row.
func createWorkbook(t *testing.T, rowsBySheetName map[string][]any) []byte {
	t.Helper()
	workbook := excelize.NewFile()
	for sheetName, cells := range rowsBySheetName {
		_, err := workbook.NewSheet(sheetName)
		require.NoError(t, err)
		require.NoError(t, workbook.SetSheetRow(sheetName, "C16", &[]any{"Début", "Fin", "Valeur (en kW)"}))
		require.NoError(t, workbook.SetSheetRow(sheetName, "C17", &cells))
	}
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func TestFileSavedAgainGivesTheSameEnergy(t *testing.T) {
	replace := func(pairs ...string) string { return strings.NewReplacer(pairs...).Replace(oneHourCSV) }
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(oneHourCSV)
	require.NoError(t, err)
	variants := map[string]string{
		"UTF-16":               utf16,
		"CR line ends":         replace("\n", "\r"),
		"tabs":                 replace(";", "\t"),
		"spaces in thousands":  replace("000\n", "\u202f000\n"),
		"French dates":         replace("2025-01-13T", "13/01/2025 ", ":00+01:00", ""),
		"dates with dots":      replace("2025-01-13T", "13.01.2025 ", "+01:00", ""),
		"a separator hint":     "sep=;\n" + oneHourCSV,
		"a total row":          oneHourCSV + "Total;3000\n",
		"a repeated header":    oneHourCSV + oneHourCSV,
		"a header sorted last": strings.TrimPrefix(oneHourCSV, "Horodate;Valeur\n") + "Horodate;Valeur\n",
	}
	for name, text := range variants {
		t.Run(name, func(t *testing.T) { assert.InDelta(t, 1.5, readKWh(t, []byte(text)), 1e-9) })
	}
}

func TestUnreadableRowIsRefusedWithItsLine(t *testing.T) {
	rows := map[string]string{
		"an impossible date":    "31/02/2025 01:30;500",
		"text":                  "2025-01-13T01:30:00+01:00;about 500",
		"a negative power":      "2025-01-13T01:30:00+01:00;-500",
		"an ambiguous comma":    "2025-01-13T01:30:00+01:00;1,808",
		"an implausible power":  "2025-01-13T01:30:00+01:00;1e12",
		"an implausible moment": "1925-01-13T01:30:00+01:00;500",
	}
	for name, text := range rows {
		t.Run(name, func(t *testing.T) {
			refusal := readRefusal(t, []byte(oneHourCSV+text))

			assert.Equal(t, api.ErrorCodeLoadCurveInvalidRow, refusal.Code)
			assert.Equal(t, "files[0].lines[4]", refusal.FieldErrors[0].Field)
		})
	}
}

func TestConsumptionSheetsAreMergedAndProductionIsLeftOut(t *testing.T) {
	workbook := createWorkbook(t, map[string][]any{
		"Semaine 1":          {"13/01/2025 00:00:00", "13/01/2025 01:00:00", 1},
		"Semaine 2":          {"20/01/2025 00:00:00", "20/01/2025 01:00:00", 2},
		"Production Horaire": {"27/01/2025 12:00:00", "27/01/2025 13:00:00", 4},
	})

	assert.InDelta(t, 3, readKWh(t, workbook), 1e-9)
}

func TestOversizedInputIsRefused(t *testing.T) {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	entry, err := writer.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, maxTotalUnzippedBytes/8+1))
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	filesByName := map[string][][]byte{
		"61 files":            slices.Repeat([][]byte{[]byte(oneHourCSV)}, maxFileCount+1),
		"over 10 MB in all":   slices.Repeat([][]byte{make([]byte, maxTotalBytes/2+1)}, 2),
		"over 64 MB unzipped": slices.Repeat([][]byte{archive.Bytes()}, 8),
		"too many rows":       {bytes.Repeat([]byte("a\n"), maxRowCount+1)},
		"millions of cells":   {bytes.Repeat([]byte(strings.Repeat(";", 999)+"\n"), maxCellCount/1000+1)},
	}
	for name, files := range filesByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, api.ErrorCodeLoadCurveTooLarge, readRefusal(t, files...).Code)
		})
	}
}

func TestTableOfOtherRowsUnderAKnownHeaderIsRefused(t *testing.T) {
	text := oneHourCSV + strings.Repeat("note\n", maxOtherRowCount)

	assert.Equal(t, api.ErrorCodeLoadCurveUnknownFormat, readRefusal(t, []byte(text)).Code)
}

func TestRepeatedOctoberHourWithoutOffsetCountsTwice(t *testing.T) {
	text := "Horodate;Valeur\n27/10/2024 01:00;1000\n27/10/2024 02:00;1000\n27/10/2024 02:00;1000\n27/10/2024 03:00;1000\n"

	assert.InDelta(t, 4, readKWh(t, []byte(text)), 1e-9)
}

func TestTruncatedWorkbookIsRefused(t *testing.T) {
	workbook := readVectorFile(t, "files/two-days.xlsx")

	assert.Equal(t, api.ErrorCodeLoadCurveUnknownFormat, readRefusal(t, workbook[:len(workbook)/2]).Code)
}

func TestRowOrderDoesNotChangeTheReadings(t *testing.T) {
	original := readVectorFile(t, "files/two-days.csv")
	expected, err := ReadFiles([][]byte{original})
	require.NoError(t, err)
	lines := strings.Split(string(original), "\n")

	random := rand.New(rand.NewPCG(1, 2))
	for range 50 {
		random.Shuffle(len(lines), func(i, j int) { lines[i], lines[j] = lines[j], lines[i] })

		readings, err := ReadFiles([][]byte{[]byte(strings.Join(lines, "\n"))})

		require.NoError(t, err)
		assert.Equal(t, expected, readings)
	}
}
