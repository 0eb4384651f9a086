package export

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

func openWorkbook(t *testing.T, content *bytes.Buffer) *excelize.File {
	file, err := excelize.OpenReader(content)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, file.Close()) })
	return file
}

func renderAnnexTable(t *testing.T, document Document) *excelize.File {
	var content bytes.Buffer
	require.NoError(t, WriteAnnexTable(&content, document))
	return openWorkbook(t, &content)
}

func readRows(t *testing.T, file *excelize.File) [][]string {
	rows, err := file.GetRows(file.GetSheetName(0))
	require.NoError(t, err)
	return rows
}

func TestAnnexTableHasOneHeaderRowThenOneRowPerOperation(t *testing.T) {
	rows := readRows(t, renderAnnexTable(t, createDocument()))

	require.Len(t, rows, 3)
	assert.Len(t, rows[0], 29)
	assert.Equal(t, "Raison sociale du demandeur", rows[0][0])
}

func TestAnnexTableFollowsTheOfficialColumnOrder(t *testing.T) {
	rows := readRows(t, renderAnnexTable(t, createDocument()))

	assert.Equal(t, []string{
		"Énergies du Sud", "069805133", "", "OP-00001", "Lefevre-Muller", "Eric",
		"12 rue des Tilleuls", "01000", "Bourg-en-Bresse", "0", "545400", "BAR-TH-171",
		"01/12/2026", "04/01/2027", "CDP", "012345674", "Soleil du Rhône", "", "", "PRIME", "", "",
		"01234567400015", "0612345678", "eric@example.com", "5000.00", "", "14500.50", "0.00",
	}, rows[1])
}

func TestAnnexTableWritesUserInputAsTextCells(t *testing.T) {
	file := renderAnnexTable(t, createDocument())
	sheetName := file.GetSheetName(0)

	for cell, expected := range map[string]string{"B2": "069805133", "H2": "01000", "G3": "=1+1", "I3": "Lyon 3e"} {
		value, err := file.GetCellValue(sheetName, cell)
		require.NoError(t, err)
		cellType, err := file.GetCellType(sheetName, cell)
		require.NoError(t, err)
		assert.Equal(t, expected, value)
		assert.Equal(t, excelize.CellTypeInlineString, cellType, cell)
	}
}

func TestAnnexTableKeepsTextThatResemblesAnExcelEscape(t *testing.T) {
	document := createDocument()
	document.Operations[0].Snapshot.Email = "eric_x0041_@example.com"

	assert.Equal(t, "eric_x0041_@example.com", readRows(t, renderAnnexTable(t, document))[1][24])
}

func TestNormalizePersonName(t *testing.T) {
	for name, expected := range map[string]string{
		"Lefèvre-Müller":       "Lefevre-Muller",
		"M. et Mme Durand":     "Durand",
		"madame\u00a0Lebœuf":   "Leboeuf",
		"M.Martin":             "Martin",
		"M'Baye":               "M Baye",
		"Drouot":               "Drouot",
		"Jean\u2011François":   "Jean-Francois",
		"Dupont & Fils <SARL>": "Dupont Fils SARL",
		"李":                    "李",
		"":                     "",
	} {
		assert.Equal(t, expected, normalizePersonName(name), name)
	}
}
