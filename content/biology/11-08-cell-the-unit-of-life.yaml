name: 'Cell: The Unit of Life'
class: 11
examUnits: [Cell structure and function]
streams: [NEET, MHTCET]
topics:
  - key: cell-theory-and-prokaryotes
    name: Cell theory and prokaryotic cells
    remedy: |-
      Students assume that a prokaryote has no organelles at all, or that pili move the cell. Prokaryotes lack membrane-bound organelles but do have 70S ribosomes and inclusion bodies. Draw a bacterium and write one function beside each surface structure.
  - key: membrane-wall-and-nucleus
    name: Membrane, cell wall and nucleus
    remedy: |-
      Common slips are putting the secondary wall outside the primary wall and confusing acrocentric with telocentric chromosomes. Remember that the protoplast lays each new wall layer next to itself. Sketch the four chromosome types, moving the centromere from the middle to the tip.
  - key: cell-organelles
    name: Cell organelles
    remedy: |-
      Students put every membranous organelle in the endomembrane system and swap the two faces of the Golgi apparatus. Sort organelles by zero, one or two membranes, and note which have their own DNA. Then trace one secreted protein from rough ER through the cis and trans Golgi to the cell surface.
note: |-
  ### Cells

  Schleiden and Schwann proposed the cell theory; Virchow added that cells arise from cells. Prokaryotes have 70S ribosomes and no nuclear envelope. The plasma membrane is a **fluid mosaic** of lipids and proteins.

  ### Organelles by membrane

  - **None:** ribosomes, centrioles and the nucleolus.
  - **One:** ER, Golgi apparatus, lysosomes, vacuoles and microbodies.
  - **Two:** nucleus, mitochondria and plastids.

  ### The endomembrane system

  Rough ER makes proteins for export, and smooth ER makes lipids. The Golgi apparatus receives them at its **cis** face, modifies them and dispatches them from its **trans** face. Lysosomes hold acid hydrolases, and the tonoplast pumps ions into the vacuole. Mitochondria, chloroplasts and peroxisomes are not part of this system.

  ### Other structures

  Mitochondria and chloroplasts have circular DNA and 70S ribosomes. A cilium has nine microtubule doublets around two central singlets, whereas a centriole has nine triplets and no central microtubules. The nucleolus makes ribosomal RNA.
formulas:
  - key: cell-theory
    name: Cell theory
    expression: 'All organisms are made of cells and their products, and all cells arise from pre-existing cells.'
    note: 'Virchow added the second part in 1855.'
  - key: ribosomes
    name: Ribosomes
    expression: 'A 70S ribosome has 50S and 30S subunits, and an 80S ribosome has 60S and 40S subunits.'
    note: 'S is the Svedberg unit of sedimentation, which is not additive.'
  - key: endomembrane-system
    name: Endomembrane system
    expression: 'The ER, Golgi apparatus, lysosomes and vacuoles work as one coordinated system.'
    note: 'Mitochondria, chloroplasts and peroxisomes are excluded.'
  - key: leucoplasts
    name: Leucoplasts
    expression: 'Amyloplasts store starch, elaioplasts store oils and aleuroplasts store proteins.'
    note: 'All three are colourless plastids.'
  - key: axoneme-and-centriole
    name: Axoneme and centriole
    expression: 'An axoneme has nine doublets and two central microtubules, while a centriole has nine triplets.'
    note: 'These are the $9+2$ and $9+0$ arrangements.'
  - key: fluid-mosaic-model
    name: Fluid mosaic model
    expression: 'Membrane proteins can move laterally within a quasi-fluid lipid bilayer.'
    note: 'Singer and Nicolson proposed the model in 1972.'
  - key: chromosome-shapes
    name: Chromosome shapes
    expression: 'Chromosomes are metacentric, sub-metacentric, acrocentric or telocentric.'
    note: 'In this order, the centromere moves from the middle to the very end.'
questions:
  - key: addition-to-cell-theory
    topic: cell-theory-and-prokaryotes
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which idea did Virchow add to the cell theory of Schleiden and Schwann?
    options:
      - 'All plant tissues are made of cells'
      - 'A cell wall is unique to plant cells'
      - 'Every living cell contains a nucleus'
      - 'New cells arise from pre-existing cells'
    answer: 'D'
    solution: |-
      Schleiden and Schwann did not explain how cells form. Virchow stated that new cells arise by the division of existing ones.
  - key: bacterium-loses-structure
    topic: cell-theory-and-prokaryotes
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A mutant bacterium swims normally but can no longer stick to host tissue. Which structure is it most likely to have lost?
    options:
      - 'Fimbriae'
      - 'Gas vacuoles'
      - 'Flagella'
      - 'Mesosomes'
    answer: 'A'
    solution: |-
      Fimbriae are short bristles that attach bacteria to surfaces. Flagella provide motility, which is unaffected here.
  - key: prokaryotic-inclusions
    topic: cell-theory-and-prokaryotes
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the two statements and choose the correct option.

      **Statement I:** Glycogen granules in a bacterium are each enclosed by a lipid bilayer.

      **Statement II:** Several bacterial ribosomes can translate the same mRNA at one time.
    options:
      - 'Both statements are correct'
      - 'Both statements are incorrect'
      - 'Statement I is correct, but II is incorrect'
      - 'Statement I is incorrect, but II is correct'
    answer: 'D'
    solution: |-
      Inclusion bodies such as glycogen granules lie free in the cytoplasm, so I is incorrect. Several ribosomes on one mRNA form a polysome, so II is correct.
  - key: centromere-near-end
    topic: membrane-wall-and-nucleus
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A chromosome has one extremely short arm and one very long arm. What type is it?
    options:
      - 'Sub-metacentric'
      - 'Acrocentric'
      - 'Metacentric'
      - 'Telocentric'
    answer: 'B'
    solution: |-
      A centromere close to one end makes a chromosome acrocentric. In a telocentric chromosome the centromere is at the very end, so there is only one arm.
  - key: fused-cell-labels
    topic: membrane-wall-and-nucleus
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Two cells are fused. The membrane proteins of one carry a red label and those of the other a green label. Within an hour the colours are evenly mixed, even when protein synthesis is blocked. What does this show?
    options:
      - 'Proteins form a rigid coat over the lipid bilayer'
      - 'Proteins move laterally within the lipid bilayer'
      - 'Proteins are rapidly replaced by the rough ER'
      - 'Proteins flip freely between the two lipid layers'
    answer: 'B'
    solution: |-
      The original labelled proteins spread over the surface, so they move sideways in a fluid bilayer. Replacement cannot explain the result, because protein synthesis was blocked.
  - key: layers-between-plant-cells
    topic: membrane-wall-and-nucleus
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Two adjoining living plant cells both have secondary walls. A probe moves from the vacuole of one towards the other, avoiding pits and plasmodesmata. Which order does it follow?
    options:
      - 'Plasma membrane, tonoplast, primary wall, secondary wall, middle lamella'
      - 'Tonoplast, plasma membrane, secondary wall, primary wall, middle lamella'
      - 'Tonoplast, plasma membrane, middle lamella, primary wall, secondary wall'
      - 'Tonoplast, plasma membrane, primary wall, secondary wall, middle lamella'
    answer: 'B'
    solution: |-
      The tonoplast bounds the vacuole, and the plasma membrane bounds the cytoplasm. The secondary wall is laid down on the inner side of the primary wall, so it is met first. The middle lamella lies between the primary walls of the two cells.
  - key: organelle-without-membrane
    topic: cell-organelles
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which organelle is not surrounded by a membrane?
    options:
      - 'Centriole'
      - 'Lysosome'
      - 'Peroxisome'
      - 'Leucoplast'
    answer: 'A'
    solution: |-
      A centriole is a cylinder of microtubules with no membrane. Lysosomes and peroxisomes have one membrane, and plastids have two.
  - key: oil-storing-plastid
    topic: cell-organelles
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which plastid stores oils and fats?
    options:
      - 'Aleuroplast'
      - 'Amyloplast'
      - 'Chloroplast'
      - 'Elaioplast'
    answer: 'D'
    solution: |-
      Elaioplasts store oils and fats. The other leucoplasts store protein (aleuroplasts) or starch (amyloplasts).
  - key: inner-membrane-folds
    topic: cell-organelles
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What are the infoldings of the inner mitochondrial membrane called?
    options:
      - 'Cisternae'
      - 'Grana'
      - 'Mesosomes'
      - 'Cristae'
    answer: 'D'
    solution: |-
      Cristae increase the surface area of the inner mitochondrial membrane. Cisternae are the flat sacs of the Golgi apparatus and ER.
  - key: vacuolar-membrane
    topic: cell-organelles
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The tonoplast is the membrane around which structure?
    options:
      - 'Chromoplast'
      - 'Sap vacuole'
      - 'Nucleolus'
      - 'Centrosome'
    answer: 'B'
    solution: |-
      The tonoplast is the single membrane of the vacuole. Despite the ending of its name, it has nothing to do with plastids.
  - key: ribosome-composition
    topic: cell-organelles
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Of what are ribosomes made?
    options:
      - 'RNA and proteins'
      - 'DNA and proteins'
      - 'RNA and lipids'
      - 'DNA and lipids'
    answer: 'A'
    solution: |-
      Each ribosomal subunit consists of ribosomal RNA and proteins. Ribosomes contain no DNA and have no lipid membrane.
  - key: testosterone-secreting-cell
    topic: cell-organelles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which organelle is expected to be especially well developed in a cell that makes large amounts of testosterone?
    options:
      - 'Rough endoplasmic reticulum'
      - 'Secondary lysosome'
      - 'Smooth endoplasmic reticulum'
      - 'Contractile vacuole'
    answer: 'C'
    solution: |-
      Testosterone is a steroid, and smooth ER is the major site of lipid and steroid synthesis. Rough ER is abundant in cells that secrete proteins.
  - key: acidic-fraction
    topic: cell-organelles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A cell fraction contains single-membrane vesicles rich in lipases, proteases and nucleases that work best near pH 5. What are the vesicles?
    options:
      - 'Lysosomes'
      - 'Mitochondria'
      - 'Peroxisomes'
      - 'Polysomes'
    answer: 'A'
    solution: |-
      Hydrolytic enzymes with an acidic optimum identify lysosomes. Peroxisomes also have one membrane, but contain oxidative enzymes.
  - key: ripening-chilli
    topic: cell-organelles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A green chilli turns red as fat-soluble carotenoids accumulate in it. Which change takes place in its cells?
    options:
      - 'Chloroplasts become chromoplasts'
      - 'Chloroplasts become amyloplasts'
      - 'Leucoplasts become chloroplasts'
      - 'Chromoplasts become elaioplasts'
    answer: 'A'
    solution: |-
      Chromoplasts hold the carotenoids that give yellow, orange and red colours. The green chloroplasts lose chlorophyll and become chromoplasts. Amyloplasts and elaioplasts are colourless.
  - key: coordinated-organelles
    topic: cell-organelles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which pair contains only members of the endomembrane system?
    options:
      - 'Golgi body and chloroplast'
      - 'Vacuole and lysosome'
      - 'Peroxisome and lysosome'
      - 'Mitochondrion and peroxisome'
    answer: 'B'
    solution: |-
      The endomembrane system comprises the ER, Golgi apparatus, lysosomes and vacuoles. Mitochondria, chloroplasts and peroxisomes have membranes, but their functions are not coordinated with it.
  - key: ion-gradient-in-sap
    topic: cell-organelles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The vacuolar sap of a root cell holds a far higher concentration of several ions than its cytoplasm. What maintains this difference?
    options:
      - 'Simple diffusion through plasmodesmata'
      - 'Osmosis through the plasma membrane'
      - 'Simple diffusion across the tonoplast'
      - 'Active transport across the tonoplast'
    answer: 'D'
    solution: |-
      The tonoplast transports ions into the vacuole against their concentration gradients, using energy. Diffusion alone would remove the difference.
  - key: labelled-enzyme-route
    topic: cell-organelles
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Pancreatic cells are briefly given radioactive amino acids. In which order does the label in a digestive enzyme pass through these compartments?
    options:
      - 'Rough ER, trans Golgi, cis Golgi, secretory vesicle'
      - 'Cis Golgi, trans Golgi, rough ER, secretory vesicle'
      - 'Smooth ER, trans Golgi, cis Golgi, secretory vesicle'
      - 'Rough ER, cis Golgi, trans Golgi, secretory vesicle'
    answer: 'D'
    solution: |-
      A secreted protein is made on rough ER. Vesicles carry it to the cis (forming) face of the Golgi apparatus, and it leaves from the trans (maturing) face in secretory vesicles.
  - key: match-organelle-functions
    topic: cell-organelles
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each structure with its function.

      | Structure | Function |
      | --- | --- |
      | P. Golgi apparatus | 1. Forms a basal body |
      | Q. Thylakoid | 2. Forms glycolipids |
      | R. Centriole | 3. Traps light |
      | S. Contractile vacuole | 4. Expels water |
    options:
      - 'P-2, Q-4, R-1, S-3'
      - 'P-2, Q-3, R-1, S-4'
      - 'P-1, Q-3, R-2, S-4'
      - 'P-1, Q-4, R-2, S-3'
    answer: 'B'
    solution: |-
      The Golgi apparatus forms glycoproteins and glycolipids. Thylakoids hold chlorophyll, centrioles form the basal bodies of cilia, and the contractile vacuole expels excess water.
  - key: selective-ribosome-drug
    topic: cell-organelles
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A drug enters every compartment of a leaf cell and blocks only 70S ribosomes. Where does protein synthesis stop at once?
    options:
      - 'Mitochondrial matrix and chloroplast stroma'
      - 'Rough ER surface and the free cytosol'
      - 'Mitochondrial matrix and rough ER surface'
      - 'Chloroplast stroma and the free cytosol'
    answer: 'A'
    solution: |-
      Mitochondria and chloroplasts have 70S ribosomes. The ribosomes in the cytosol and on rough ER are 80S and are not directly affected.
  - key: mitochondrial-autonomy
    topic: cell-organelles
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** Mitochondria can synthesise some of their own proteins.

      **Reason:** The inner mitochondrial membrane has a larger area than the outer one.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'B'
    solution: |-
      Both are true. Mitochondria make some proteins because they have their own DNA, RNA and ribosomes. The folded inner membrane provides room for electron transport and does not explain this ability.
  - key: section-with-triplets
    topic: cell-organelles
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      An electron micrograph shows a ring of nine microtubule triplets with no microtubules at its centre. Through what could the section have passed?
    options:
      - 'The filament of a bacterial flagellum'
      - 'The middle of a human sperm tail'
      - 'The basal body of a cilium'
      - 'The shaft of a motile cilium'
    answer: 'C'
    solution: |-
      Nine triplets with no central pair is the structure of a centriole or basal body. The shafts of motile cilia and sperm tails have nine doublets and two central microtubules. Bacterial flagella have no microtubules.
  - key: count-microtubules
    topic: cell-organelles
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Counting a doublet as two microtubules and a triplet as three, how many microtubules are there altogether in one motile cilium's axoneme and the two centrioles of one centrosome?
    options:
      - '47'
      - '56'
      - '74'
      - '78'
    answer: 'C'
    solution: |-
      The axoneme has $9\times2+2=20$. Each centriole has $9\times3=27$, with none in the centre. The total is $20+54=74$. Adding a central pair to each centriole gives the wrong value 78.
  - key: carbon-dioxide-crossings
    topic: cell-organelles
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A molecule of $\ce{CO2}$ released by the Krebs cycle diffuses directly to RuBisCO in the same mesophyll cell. What is the minimum number of membranes that it crosses?
    options:
      - '2'
      - '4'
      - '5'
      - '6'
    answer: 'B'
    solution: |-
      It starts in the mitochondrial matrix and crosses two mitochondrial membranes, then the two membranes of the chloroplast envelope. RuBisCO is in the stroma, so the molecule need not cross a thylakoid membrane.
  - key: organelle-statements
    topic: cell-organelles
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Which statements are correct?

      I. The convex face of a Golgi stack receives vesicles from the ER.

      II. Stroma lamellae connect the thylakoids of different grana.

      III. The inner membrane of the chloroplast envelope is more permeable than the outer one.

      IV. New mitochondria bud from the Golgi apparatus.
    options:
      - 'I and II only'
      - 'I, III and IV only'
      - 'I, II and IV only'
      - 'II and III only'
    answer: 'A'
    solution: |-
      The cis face is convex and receives ER vesicles (I), and stroma lamellae link grana (II). The inner chloroplast membrane is the less permeable one, and mitochondria multiply by fission.
  - key: blocked-vesicle-fusion
    topic: cell-organelles
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In a mutant animal cell, vesicles that leave the ER cannot fuse with the Golgi apparatus. Which newly made proteins will fail to reach their destination?

      I. A protein encoded by mitochondrial DNA

      II. An enzyme of glycolysis

      III. A secreted glycoprotein

      IV. A lysosomal protease
    options:
      - 'III and IV only'
      - 'III only'
      - 'I, III and IV only'
      - 'I and II only'
    answer: 'A'
    solution: |-
      Lysosomal enzymes and secreted proteins both travel from rough ER through the Golgi apparatus. Glycolytic enzymes are made on free ribosomes and stay in the cytosol, and mitochondrial genes are translated inside the mitochondrion.
  - key: identify-three-fractions
    topic: cell-organelles
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Three structures isolated from a potato tuber have these properties.

      | Structure | Membranes | Nucleic acid |
      | --- | --- | --- |
      | P | Two | DNA and RNA |
      | Q | None | RNA only |
      | R | One | None |

      Which could be P, Q and R, respectively?
    options:
      - 'Mitochondrion, vacuole, peroxisome'
      - 'Peroxisome, nucleolus, vacuole'
      - 'Amyloplast, ribosome, peroxisome'
      - 'Mitochondrion, ribosome, amyloplast'
    answer: 'C'
    solution: |-
      An amyloplast is a plastid, so it has two membranes and its own DNA and RNA. A ribosome has RNA and no membrane. A peroxisome has one membrane and no genome. A mitochondrion could be P, but an amyloplast cannot be R and a vacuole cannot be Q.
  - key: oxygen-between-cells
    topic: cell-organelles
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An oxygen molecule is released on the side of the thylakoid membrane where water is split. It diffuses to the mitochondrial matrix of the adjacent cell without using a plasmodesma. What is the minimum number of lipid bilayers that it crosses?
    options:
      - '5'
      - '6'
      - '7'
      - '9'
    answer: 'C'
    solution: |-
      Water is split on the lumen side. The molecule crosses the thylakoid membrane (1), the chloroplast envelope (2), the plasma membranes of both cells (2) and the two mitochondrial membranes (2), making 7. Cell walls are not lipid bilayers; counting them gives 9.
  - key: secretion-double-mutants
    topic: cell-organelles
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Three yeast mutants, P, Q and R, each block a different step of secretion. One traps a secretory protein in the ER, one in the Golgi apparatus and one in secretory vesicles.

      A cell with both the P and Q defects looks like Q alone. A cell with both the P and R defects looks like P alone.

      Where is the protein trapped in P alone, and in a cell with both the Q and R defects, respectively?
    options:
      - 'Golgi apparatus; ER'
      - 'Golgi apparatus; secretory vesicles'
      - 'Secretory vesicles; Golgi apparatus'
      - 'ER; Golgi apparatus'
    answer: 'A'
    solution: |-
      A protein stops at the earliest block that it meets. Q therefore acts before P, and P before R. The pathway runs from ER to Golgi to vesicles, so Q traps the protein in the ER, P in the Golgi apparatus and R in vesicles. With both Q and R, it stays in the ER.
  - key: glycoprotein-orientation
    topic: cell-organelles
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A protein spans the rough ER membrane. Its end X projects into the ER lumen and its end Y into the cytosol. Vesicles carry it through the Golgi apparatus, whose luminal enzymes add sugars, to the plasma membrane. The protein never flips. What is its final arrangement?
    options:
      - 'X carries the sugars and faces the cytosol'
      - 'Y carries the sugars and faces the cell exterior'
      - 'Y carries the sugars and faces the cytosol'
      - 'X carries the sugars and faces the cell exterior'
    answer: 'D'
    solution: |-
      Budding and fusion keep the cytosolic side of a membrane facing the cytosol. X therefore lies in the Golgi lumen, where it gains sugars, and then inside the vesicle. When the vesicle fuses with the plasma membrane, its inside opens to the exterior, so X faces outwards.
  - key: two-inhibitor-experiment
    topic: cell-organelles
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An enzyme of the chloroplast stroma has subunits L and S. A drug that blocks only 80S ribosomes stops the synthesis of S but not of L. A drug that blocks only 70S ribosomes does the opposite. Assume that mRNA does not cross the chloroplast envelope and that mitochondria play no part. Which conclusions follow?

      I. The gene for S is in the nucleus.

      II. L must cross two membranes to reach the stroma.

      III. S must cross two membranes to reach the stroma.

      IV. Isolated chloroplasts can make both subunits.
    options:
      - 'I, III and IV only'
      - 'I and II only'
      - 'I and III only'
      - 'II and IV only'
    answer: 'C'
    solution: |-
      S is made on cytosolic 80S ribosomes from a nuclear gene (I), so it must cross both membranes of the envelope (III). L is made on 70S ribosomes already in the stroma and crosses none. Isolated chloroplasts cannot make S, which is why they are only semi-autonomous.
  - key: diagnose-three-cell-lines
    topic: cell-organelles
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Three human cell lines each have one defect.

      P accumulates undigested material in its lysosomes. Their pH is normal, but active lysosomal hydrolases appear in the culture medium instead of in the lysosomes.

      Q also accumulates undigested material. Its lysosomes contain all the hydrolases, which work normally when extracted and tested at pH 5.

      R accumulates only one kind of lipid in its lysosomes.

      Which defects best explain P, Q and R, respectively?
    options:
      - 'Golgi sorting; one hydrolase; lysosomal proton pump'
      - 'Lysosomal proton pump; Golgi sorting; one hydrolase'
      - 'One hydrolase; Golgi sorting; lysosomal proton pump'
      - 'Golgi sorting; lysosomal proton pump; one hydrolase'
    answer: 'D'
    solution: |-
      P makes working enzymes but sends them to the wrong destination, a fault in Golgi sorting. Q has working enzymes in the right organelle, so the missing condition is the acidic pH that the proton pump maintains. In R only one substrate builds up, which points to the loss of one specific enzyme.
  - key: nucleolus-function
    topic: membrane-wall-and-nucleus
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      Which molecule is actively synthesised in the nucleolus?
    options:
      - 'Phospholipid'
      - 'Glycogen'
      - 'Ribosomal RNA'
      - 'Histone protein'
    answer: 'C'
    solution: |-
      The nucleolus makes ribosomal RNA, so it is large in cells that make much protein. Histones, like other proteins, are made in the cytoplasm.
  - key: extra-bacterial-dna
    topic: cell-theory-and-prokaryotes
    type: single
    difficulty: 1
    mode: ncert
    stem: |-
      A bacterium resists an antibiotic because of a gene on a small DNA circle that is separate from its chromosome. What is this circle called?
    options:
      - 'Mesosome'
      - 'Nucleoid'
      - 'Plasmid'
      - 'Polysome'
    answer: 'C'
    solution: |-
      Plasmids are small circles of DNA outside the genomic DNA, and they can confer traits such as antibiotic resistance. The nucleoid is the region that holds the main chromosome.
  - key: cement-between-cells
    topic: membrane-wall-and-nucleus
    type: single
    difficulty: 2
    mode: ncert
    stem: |-
      The cells of a plant tissue separate from one another when the middle lamella is dissolved. Which substance has mainly been removed?
    options:
      - 'Cellulose'
      - 'Calcium carbonate'
      - 'Suberin'
      - 'Calcium pectate'
    answer: 'D'
    solution: |-
      The middle lamella, which holds neighbouring cells together, is mainly calcium pectate. Cellulose is the main fibre of the walls on either side of it.
  - key: mitochondria-and-chloroplasts
    topic: cell-organelles
    type: single
    difficulty: 3
    mode: ncert
    stem: |-
      Which feature is shared by mitochondria and chloroplasts?
    options:
      - 'Circular DNA inside a double membrane'
      - 'Ribosomes with 60S and 40S subunits'
      - 'Stacks of pigment-containing flat sacs'
      - 'An inner membrane folded into cristae'
    answer: 'A'
    solution: |-
      Both have two membranes, circular DNA and 70S ribosomes. Cristae occur only in mitochondria and thylakoid stacks only in chloroplasts. The 60S and 40S subunits form cytoplasmic 80S ribosomes.
