name: The Fundamental Unit of Life
class: 9
examUnits: []
streams: [Foundation]
topics:
  - key: membrane
    name: Cell membrane and osmosis
    remedy: |-
      Students reverse the direction of osmosis or say that the salt moves. Mark which side has more dissolved solute: water moves towards that side. Then check for a cell wall, which decides whether a swelling cell bursts or becomes firm.
  - key: organelles
    name: Nucleus and organelles
    remedy: |-
      The jobs of ribosomes, endoplasmic reticulum and Golgi apparatus are easily confused. Follow one protein as it is made, transported, packed and sent out. Remember that prokaryotes have DNA and ribosomes, although they have no nuclear membrane.
note: |-
  ### The cell boundary

  The **plasma membrane** is selectively permeable. Gases cross it by diffusion and water by **osmosis**. A cell gains water in a hypotonic solution and loses it in a hypertonic one. Plant cells also have a cellulose **cell wall**, which stops them from bursting.

  ### Inside the cell

  - The **nucleus** holds chromosomes made of DNA and protein.
  - **Ribosomes** make proteins; smooth **endoplasmic reticulum** makes lipids.
  - The **Golgi apparatus** modifies and packs materials.
  - **Lysosomes** digest waste and worn-out parts.
  - **Mitochondria** release energy as ATP.
  - **Chloroplasts** carry out photosynthesis, and **vacuoles** store cell sap.

  ### Kinds of cells

  **Prokaryotes**, such as bacteria, lack a nuclear membrane and membrane-bound organelles. **Eukaryotes** have both. In eukaryotes, mitosis gives two cells for growth and repair, while meiosis gives four with half the number of chromosomes.
formulas:
  - key: cell-theory
    name: Cell theory
    expression: 'All living things are made of cells, and every cell arises from an existing cell.'
    note: 'Schleiden and Schwann proposed the theory, and Virchow added the second part.'
  - key: osmosis
    name: Osmosis
    expression: 'Water moves through a selectively permeable membrane from a dilute solution to a more concentrated one.'
    note: 'There is no net movement between isotonic solutions.'
  - key: plasmolysis
    name: Plasmolysis
    expression: 'The contents of a living plant cell shrink away from its wall in a hypertonic solution.'
    note: 'Dead cells do not show it.'
  - key: prokaryotic-cells
    name: Prokaryotic cells
    expression: 'A prokaryote keeps its DNA in a nucleoid with no membrane around it.'
    note: 'It has ribosomes but no mitochondria or plastids.'
  - key: organelles-with-dna
    name: Organelles with DNA
    expression: 'Mitochondria and plastids have their own DNA and ribosomes.'
    note: 'They can make some of their own proteins.'
  - key: lysosomes
    name: Lysosomes
    expression: 'Lysosomes are membrane-bound sacs of digestive enzymes.'
    note: 'If they burst in a damaged cell, the enzymes digest the cell itself.'
questions:
  - key: energy-in-muscle
    topic: organelles
    type: single
    difficulty: 1
    mode: foundation
    stem: |-
      Flight muscle cells use a great deal of ATP. Which organelles are especially numerous in them?
    options:
      - 'Golgi vesicles'
      - 'Leucoplasts'
      - 'Mitochondria'
      - 'Lysosomes'
    answer: 'C'
    solution: |-
      Mitochondria release energy from food as ATP, so very active cells have many of them.
  - key: salted-cucumber
    topic: membrane
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      Cucumber slices sprinkled with salt soon become wet and limp because
    options:
      - 'water enters their cells by osmosis'
      - 'water leaves their cells by osmosis'
      - 'salt dissolves the walls of their cells'
      - 'salt leaves their cells by diffusion'
    answer: 'B'
    solution: |-
      The salt forms a concentrated solution outside the cells. Water moves out towards it, and the cells lose their firmness.
  - key: shared-structure
    topic: organelles
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      Which structure is found in both a bacterium and a human cheek cell?
    options:
      - 'Ribosome'
      - 'Nuclear membrane'
      - 'Mitochondrion'
      - 'Cell wall'
    answer: 'A'
    solution: |-
      Both make proteins on ribosomes. Bacteria lack a nuclear membrane and mitochondria, and animal cells have no wall.
  - key: route-of-enzyme
    topic: organelles
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      A gland cell makes a protein and releases it. In which order does the protein pass through these parts? (ER is endoplasmic reticulum.)
    options:
      - 'Golgi apparatus, rough ER, plasma membrane'
      - 'Rough ER, plasma membrane, Golgi apparatus'
      - 'Rough ER, Golgi apparatus, plasma membrane'
      - 'Smooth ER, mitochondrion, plasma membrane'
    answer: 'C'
    solution: |-
      Ribosomes on the rough ER make the protein. The Golgi apparatus packs it in vesicles, which release it at the plasma membrane.
  - key: potato-strips
    topic: membrane
    type: single
    difficulty: 3
    mode: foundation
    stem: |-
      Three 10 g strips of one potato are left in sugar solutions P, Q and R. They then weigh 11 g, 8.5 g and 10 g, respectively. The order of the solutions from most to least concentrated is
    options:
      - 'P, R, Q'
      - 'Q, P, R'
      - 'R, Q, P'
      - 'Q, R, P'
    answer: 'D'
    solution: |-
      The strip in Q lost water, so Q is hypertonic. R caused no change and is isotonic. The strip in P gained water, so P is the most dilute.
